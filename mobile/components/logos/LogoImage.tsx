import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export interface LogoImageProps {
  address: string;
  size: number;
  onLoad: () => void;
  onError: () => void;
}

/** A round image laid over its parent. It is kept on disk, so it shows offline too. */
export function LogoImage({ address, size, onLoad, onError }: LogoImageProps): ReactNode {
  return (
    <Image
      source={{ uri: address }}
      alt=""
      recyclingKey={address}
      cachePolicy="memory-disk"
      onLoad={onLoad}
      onError={onError}
      style={{ position: 'absolute', width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
