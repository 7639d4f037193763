import {nativeTransport} from './nativeTransport';

// In Jest the global FormData is Node's.
const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

test("creates a part that React Native's FormData sends as a file", () => {
  const formData = new NativeFormData();
  const file = {uri: 'data:image/png;base64,AA', name: 'logo', type: 'image/png'};

  formData.append('logo', nativeTransport.createFilePart(file));

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'data:image/png;base64,AA',
      headers: {
        'content-disposition': 'form-data; name="logo"; filename="logo"',
        'content-type': 'image/png',
      },
    },
  ]);
});
