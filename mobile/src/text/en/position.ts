export const position = {
  searching: 'Finding your position…',
  searching_help: 'This is quickest outdoors or near a window.',
  denied: 'Location permission is needed',
  denied_help:
    'AllOne reads your position and Wi-Fi name only to confirm that you are at work, and never tracks you. Allow Location in Settings.',
  denied_browser_help:
    "AllOne reads your position only to confirm that you are at work, and never tracks you. Allow Location in your browser's settings for this site.",
  approximate: 'Precise location is needed',
  approximate_help:
    'AllOne gets only your approximate area. Switch on Precise Location in Settings.',
  off: 'Location is switched off',
  off_help: "Switch on Location in your phone's settings. The Wi-Fi name needs it too.",
  timeout: 'No position yet',
  timeout_help: 'Move outdoors or near a window, and try again.',
  openSettings: 'Open Settings',
} as const;
