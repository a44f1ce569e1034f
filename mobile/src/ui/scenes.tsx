/** A phone's navigators lay their screens out themselves. See the web twin. */
export const sceneLayout = undefined;
