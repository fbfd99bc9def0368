import { Fragment } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Lifts portal content above iOS page sheets, which cover the portal host. */
const OverlayLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export default OverlayLayer;
