// Tells React Query's managers, which the whole app asks, when we are online and in front.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function watchPresence() {
  // Left on, NetInfo's reachability probe would call a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export const onForeground = (listener) =>
  focusManager.subscribe((isInFront) => isInFront && listener());
