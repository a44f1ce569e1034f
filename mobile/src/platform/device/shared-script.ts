/** A phone's bundle is one script. */
export function loadSharedScriptOnDemand() {}
