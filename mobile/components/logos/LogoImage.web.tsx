import type { ReactNode } from 'react';
import type { LogoImageProps } from './LogoImage';

/** The browser does the caching, and a bare image costs a scrolling list less than expo-image's wrappers. */
export function LogoImage({ address, size, onLoad, onError }: LogoImageProps): ReactNode {
  return (
    <img
      // A recycled row would otherwise show its last logo until this one has loaded.
      key={address}
      src={address}
      alt=""
      draggable={false}
      onLoad={onLoad}
      onError={onError}
      style={{ position: 'absolute', width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
