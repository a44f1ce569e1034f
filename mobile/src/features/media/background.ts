import { removeAllCopies } from '@/platform/device/files/copies';
import { onSignOut } from '@/platform/session';

onSignOut(removeAllCopies);

export function useMediaBackground() {}
