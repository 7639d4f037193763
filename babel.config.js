module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: __dirname,
        alias: {'^~(dev|test)/(.+)': './\\1/\\2', '^~(.+)': './src/\\1'},
      },
    ],
    // Worklets must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
