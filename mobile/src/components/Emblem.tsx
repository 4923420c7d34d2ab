import { Image } from 'react-native';

/** Brolly's app icon, as decoration. */
export function Emblem({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require('../../assets/favicon.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
