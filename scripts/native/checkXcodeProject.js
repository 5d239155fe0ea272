// Usage: node checkXcodeProject.js FILE...
// Checks the project's object references and file paths, and that each FILE belongs to a target.
const { existsSync, readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const { PBXFileReference, PBXNativeTarget, XcodeProject } = require('@bacons/xcode');
const { reportError } = require('./reportError');

const PROJECT_PATH = 'ios/Swoop.xcodeproj/project.pbxproj';

const project = XcodeProject.open(resolve(PROJECT_PATH));

for (const objectId of new Set(readFileSync(PROJECT_PATH, 'utf8').match(/\b[0-9A-F]{24}\b/g))) {
  if (!project.has(objectId)) {
    reportError(`${PROJECT_PATH}: object ${objectId} is referenced but not defined`);
  }
}

const buildFilePaths = project.rootObject.props.targets
  .filter(PBXNativeTarget.is)
  .flatMap(target => target.props.buildPhases)
  .flatMap(phase => phase.props.files)
  .map(buildFile => buildFile.props.fileRef)
  .filter(PBXFileReference.is)
  .filter(file => file.props.sourceTree === '<group>')
  .map(file => file.getRealPath());

for (const path of buildFilePaths) {
  if (!existsSync(path)) {
    reportError(`${PROJECT_PATH}: file ${path} does not exist`);
  }
}

for (const path of process.argv.slice(2)) {
  if (!buildFilePaths.includes(resolve(path))) {
    reportError(`${PROJECT_PATH}: file ${path} belongs to no target`);
  }
}
