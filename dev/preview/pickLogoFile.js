// The size to which the phone's picker scales a logo.
const MAX_SIDE_PX = 512;

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

export const pickLogoFile = async () => {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png');
};
