module.exports = {
  dependencies: {
    // Linking only adds the full font, and assets/fonts holds a subset of it.
    '@react-native-vector-icons/material-design-icons': {
      platforms: { android: null, ios: null },
    },
  },
};
