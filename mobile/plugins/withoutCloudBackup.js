const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const exclusion = (appGroup) => `    let files = FileManager.default
    let folders = [
      files.urls(for: .documentDirectory, in: .userDomainMask).first?.appendingPathComponent("SQLite"),
      files.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}")?.appendingPathComponent("Library"),
    ]
    for case var folder? in folders {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? files.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** Keeps the database and the widgets' figures out of iCloud. AsyncStorage excludes its own folder. */
module.exports = function withoutCloudBackup(config, { appGroup }) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: exclusion(appGroup),
      tag: 'no-cloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
