module.exports = {
  // Read by `npx react-native-asset`, which adds these files to both native projects.
  assets: ['./assets/fonts'],
};
