import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Overlay {
  id: string;
  role: 'dialog' | 'alertdialog';
  /** Read by screen readers. */
  label: string;
  content: ReactNode;
  onClose: () => void;
}

/** The open overlays, bottom first. */
export const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({
  overlays: [],
}));

/** Replaces the overlay that has the same `id`, or adds `overlay` on top. */
export function putOverlay(overlay: Overlay): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.some(({ id }) => id === overlay.id)
      ? overlays.map(other => (other.id === overlay.id ? overlay : other))
      : [...overlays, overlay],
  }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.filter(overlay => overlay.id !== id),
  }));
}

export function closeTopOverlay(): void {
  useOverlayStore.getState().overlays.at(-1)?.onClose();
}
