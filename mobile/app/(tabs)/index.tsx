import type { ReactNode } from 'react';
import { HomeScreen } from '@/components/home/HomeScreen';
import { NextScreens } from '@/components/navigation/NextScreens';

export default function HomeTab(): ReactNode {
  return (
    <>
      <HomeScreen />
      <NextScreens />
    </>
  );
}
