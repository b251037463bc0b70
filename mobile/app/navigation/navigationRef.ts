import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** The navigator, for callers outside the component tree. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
