const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';

const EXCLUSION_CODE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)
`;

/**
 * Excludes the Documents directory, where expo-sqlite keeps its files, from iOS backups.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift does not contain the line "${ANCHOR.trim()}"`);
    }
    if (!contents.includes(EXCLUSION_CODE)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, `${EXCLUSION_CODE}\n${ANCHOR}`);
    }
    return modConfig;
  });
}

module.exports = withBackupExclusion;
