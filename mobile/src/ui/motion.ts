import { AccessibilityInfo } from 'react-native';

let reduced = false;

function remember(reduceMotion: boolean) {
  reduced = reduceMotion;
}

void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

/**
 * False where the system asks for less motion. Pass it as `animated` to a ScrollView. A list always
 * jumps: if a row changes size on the way, it stops short and retries for ever.
 */
export function mayAnimate(): boolean {
  return !reduced;
}
