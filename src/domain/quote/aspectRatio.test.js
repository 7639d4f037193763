import {readAspectRatio} from './aspectRatio';

const PNG_8_BY_2 =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAACAQAAAABN76BAAAAADElEQVQI12NgYGAAAAAEAAEnNCcKAAAAAElFTkSuQmCC';
const JPEG_2_BY_8 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAAIAAIBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AKp//2Q==';

test('reads a wide PNG', () => {
  expect(readAspectRatio(`data:image/png;base64,${PNG_8_BY_2}`)).toBe(4);
});

test('reads a tall JPEG', () => {
  expect(readAspectRatio(`data:image/jpeg;base64,${JPEG_2_BY_8}`)).toBe(0.25);
});

test('treats a truncated image as square', () => {
  expect(readAspectRatio(`data:image/jpeg;base64,${JPEG_2_BY_8.slice(0, 40)}`)).toBe(1);
});
