import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** Hermes leaves a megabyte of debug information in iOS bytecode unless it has a map to write. */
const withStrippedBytecode: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const [, app] = IOSConfig.Target.findFirstNativeTarget(mod.modResults);
    const [, release] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(mod.modResults, {
      configurationListId: app.buildConfigurationList,
      buildConfiguration: 'Release',
    });
    release.buildSettings.SOURCEMAP_FILE = '"$(PROJECT_DIR)/main.jsbundle.map"';
    return mod;
  });

export default withStrippedBytecode;
