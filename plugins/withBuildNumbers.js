// The stores refuse a build whose number has not risen. Version 1.2.3 is build 1002003.
module.exports = (config) => {
  const number = config.version.split('.').reduce((sum, part) => sum * 1000 + Number(part), 0);
  return {
    ...config,
    ios: { ...config.ios, buildNumber: String(number) },
    android: { ...config.android, versionCode: number },
  };
};
