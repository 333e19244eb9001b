// Checks that autolinking finds each native library on both platforms.
type ByPlatform = Partial<Record<"android" | "ios", object | null>>;

/** The part of `react-native config` that Gradle and CocoaPods link from. */
export interface LinkConfig {
  readonly project: ByPlatform;
  readonly dependencies: Record<string, { readonly platforms: ByPlatform }>;
}

export function unlinkedLibraries(config: LinkConfig): string[] {
  return (["android", "ios"] as const).flatMap((platform) =>
    config.project[platform]
      ? Object.entries(config.dependencies)
          .filter(([, { platforms }]) => !platforms[platform])
          .map(([name]) => `${name} does not link on ${platform}`)
      : [`the ${platform} project was not found`],
  );
}
