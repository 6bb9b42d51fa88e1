import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import type { Project } from '../../../document/types';
import {
  createCounterpart,
  getCounterpartAppearance,
} from '../../../edits/counterpart/createCounterpart';
import { useFontScale } from '../../../hooks/useFontScale';
import { useEditor, useEditorState } from '../editorContext';

const BUTTONS = {
  light: { label: 'Light', icon: 'sunny-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
} as const;

/** Fits both labels at the default text size, so that the row does not shift when it is tapped. */
const LABEL_WIDTH = 48;
const ICON_WIDTH = 24;

/** Maps a counterpart to its source, so that a second tap returns exactly to it. */
const sourceProjects = new WeakMap<Project, Project>();

function toggleCounterpart(project: Project): Project {
  const counterpart = sourceProjects.get(project) ?? createCounterpart(project);
  sourceProjects.set(counterpart, project);
  return counterpart;
}

interface CounterpartButtonProps {
  hasIcon: boolean;
  style: StyleProp<ViewStyle>;
}

/** Turns the design into its light or dark counterpart. */
export function CounterpartButton({ hasIcon, style }: CounterpartButtonProps) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  const { label, icon } = BUTTONS[getCounterpartAppearance(project)];
  const flexBasis = LABEL_WIDTH * useFontScale() + (hasIcon ? ICON_WIDTH : 0);
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} version`}
      icon={hasIcon ? icon : undefined}
      onPress={() => applyEdit(`${label} version`, toggleCounterpart)}
      style={[style, { flexBasis }]}
    />
  );
}
