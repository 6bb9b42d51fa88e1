import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NewerDocument } from '../document/archive';
import type { Project } from '../document/types';
import type { ExternalFile } from '../services/fileExchange';

export type HomeTabParams = {
  Gallery: undefined;
  Presets: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  /** A new project arrives unsaved, so it opens even when the database is failing. */
  Editor: { projectId: string } | { newProject: Project };
  ImageImport: { file: ExternalFile } | undefined;
  ReadOnlyDocument: { document: NewerDocument };
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
