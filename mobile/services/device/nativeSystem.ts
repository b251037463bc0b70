import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import { BackHandler, Share } from 'react-native';
import type { BackButtonService, HapticsService, LinkService, NetworkService } from './deviceServices';

export const nativeNetwork: NetworkService = {
  isConnected: async () => (await Network.getNetworkStateAsync()).isConnected ?? true,
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(state.isConnected ?? true));
    return () => subscription.remove();
  },
};

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const nativeHaptics: HapticsService = {
  playFeedback: (kind) => void FEEDBACK_PLAYERS[kind](),
};

export const nativeBackButton: BackButtonService = {
  intercept(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const nativeLinks: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: Linking.openSettings,
  async shareText(message) {
    await Share.share({ message });
  },
};
