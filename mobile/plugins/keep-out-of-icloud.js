const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)`;

/** Kept books and unsent attachments lie in Documents, which iOS would copy to iCloud. */
module.exports = function keepOutOfICloud(config) {
  return withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'keep-out-of-icloud',
      src: project.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return project;
  });
};
