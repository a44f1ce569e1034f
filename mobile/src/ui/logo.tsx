import { Image } from 'react-native';

import logo from '../../assets/logo.png';

export function Logo({ size = 52 }: { size?: number }) {
  return <Image source={logo} aria-hidden style={{ width: size, height: size }} />;
}
