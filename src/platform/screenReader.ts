import type { View } from 'react-native';

/** TalkBack or VoiceOver. Both methods have no effect while it is off. */
export interface ScreenReader {
  announceText(text: string): void;
  focusView(view: View): void;
}
