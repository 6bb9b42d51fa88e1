import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import type { Project } from '../../../document/types';
import {
  createCounterpart,
  getCounterpartAppearance,
} from '../../../edits/counterpart/createCounterpart';
import { useEditor, useEditorState } from '../editorContext';

const BUTTONS = {
  light: { label: 'Light', icon: 'sunny-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
} as const;

/** Maps a counterpart to its source, so that a second tap returns exactly to it. */
const sourceProjects = new WeakMap<Project, Project>();

function toggleCounterpart(project: Project): Project {
  const counterpart = sourceProjects.get(project) ?? createCounterpart(project);
  sourceProjects.set(counterpart, project);
  return counterpart;
}

/** Turns the design into its light or dark counterpart. */
export function CounterpartButton({ style }: { style: StyleProp<ViewStyle> }) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  const { label, icon } = BUTTONS[getCounterpartAppearance(project)];
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} version`}
      icon={icon}
      onPress={() => applyEdit(`${label} version`, toggleCounterpart)}
      style={style}
    />
  );
}
