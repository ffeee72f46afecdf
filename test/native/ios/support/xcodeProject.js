const path = require('path');
const { parse } = require('@bacons/xcode/json');
const { readPlist, readText } = require('./iosFiles');

const projectText = readText('Joulebook.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const project = objects[rootObject];

/** Returns `[id, path]` for every file reference under the group `id`. */
function listFileEntries(id, parentPath) {
  const item = objects[id];
  const itemPath = path.posix.join(parentPath, item.path ?? '');
  return item.children
    ? item.children.flatMap(childId => listFileEntries(childId, itemPath))
    : [[id, itemPath]];
}

const filePathsById = new Map(listFileEntries(project.mainGroup, ''));

const getConfigurations = owner =>
  objects[owner.buildConfigurationList].buildConfigurations.map(
    id => objects[id],
  );

function listPhaseFiles(phase) {
  return phase.files.map(id => {
    const { fileRef, productRef } = objects[id];
    return productRef
      ? objects[productRef].productName
      : filePathsById.get(fileRef);
  });
}

function readTarget(id) {
  const target = objects[id];
  const phases = target.buildPhases.map(phaseId => objects[phaseId]);
  const filterPhases = isa => phases.filter(phase => phase.isa === isa);
  const configurations = getConfigurations(target);
  const settings = configurations.find(
    ({ name }) => name === 'Release',
  ).buildSettings;
  return {
    name: target.name,
    configurations,
    settings,
    info: readPlist(settings.INFOPLIST_FILE),
    entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
    sources: filterPhases('PBXSourcesBuildPhase').flatMap(listPhaseFiles),
    resources: filterPhases('PBXResourcesBuildPhase').flatMap(listPhaseFiles),
    frameworks: filterPhases('PBXFrameworksBuildPhase').flatMap(listPhaseFiles),
    dependencies: target.dependencies.map(
      dependencyId => objects[objects[dependencyId].target].name,
    ),
    copyPhases: filterPhases('PBXCopyFilesBuildPhase').map(phase => ({
      dstSubfolderSpec: phase.dstSubfolderSpec,
      dstPath: phase.dstPath,
      files: listPhaseFiles(phase),
    })),
  };
}

const targets = project.targets.map(readTarget);
const getTarget = name => targets.find(target => target.name === name);

module.exports = {
  filePathsById,
  getTarget,
  objects,
  projectConfigurations: getConfigurations(project),
  projectText,
  targets,
};
