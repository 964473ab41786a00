// A phone in a third language shows the permission texts of Info.plist: the Russian ones.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.locales.ru.ios, ...config.ios.infoPlist } },
});
