import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MenuItem } from '../../components/MenuItem';
import { MessageDialog } from '../../components/MessageDialog';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { abbreviateName, getDisplayName } from '../../document/projectName';
import type { Project } from '../../document/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../providers/servicesContext';
import type { ProjectSummary } from '../../services/projectRepository';
import {
  deleteStoredProject,
  duplicateStoredProject,
  loadProject,
  renameStoredProject,
} from '../../storage/projectOperations';
import { SPACING } from '../../theme/tokens';
import { ExportDocumentPanel } from '../document/ExportDocumentPanel';
import { RenameForm } from './RenameForm';
import { useRefreshProjectList } from './useProjectList';
import { useRenameDraft } from './useRenameDraft';

type MenuStep =
  | { kind: 'actions' }
  | { kind: 'rename' }
  | { kind: 'export'; project: Project }
  | { kind: 'delete' };

interface ProjectMenuProps {
  summary: ProjectSummary;
  onClose: () => void;
}

export function ProjectMenu({ summary, onClose }: ProjectMenuProps) {
  const services = useServices();
  const refreshList = useRefreshProjectList();
  const { runAction, isBusy, failure, clearFailure } = useExclusiveAction();
  const [step, setStep] = useState<MenuStep>({ kind: 'actions' });
  const displayName = getDisplayName(summary.name);
  const { formProps, requestClose } = useRenameDraft(displayName, onClose);

  const showStep = (nextStep: MenuStep) => {
    clearFailure();
    setStep(nextStep);
  };
  const commitChange = (failureHeadline: string, change: () => Promise<void>) =>
    runAction(failureHeadline, async () => {
      await change();
      await refreshList();
      onClose();
    });
  const renameProject = (name: string) =>
    commitChange("Can't rename this design", () =>
      renameStoredProject(services, summary.id, name),
    );
  const duplicateProject = () =>
    commitChange("Can't duplicate this design", async () => {
      await duplicateStoredProject(services, summary.id);
      showToast('Copy added to the top of the Gallery');
    });
  const deleteProject = () =>
    commitChange("Can't delete this design", () =>
      deleteStoredProject(services, summary),
    );
  const showExportStep = () =>
    runAction("Can't export this design", async () =>
      setStep({
        kind: 'export',
        project: await loadProject(services, summary.id),
      }),
    );

  if (step.kind === 'delete') {
    return (
      <MessageDialog
        icon="trash"
        title={failure?.message ?? `Delete “${abbreviateName(displayName)}”?`}
        message={
          failure?.detail ??
          "It will be removed from this device. This can't be undone."
        }
        actions={[
          { label: 'Cancel', onPress: onClose },
          { label: 'Delete', variant: 'danger', onPress: deleteProject },
        ]}
        onDismiss={onClose}
      />
    );
  }

  const titles = {
    actions: displayName,
    rename: 'Rename',
    export: 'Export document',
  };
  return (
    <Sheet title={titles[step.kind]} onClose={requestClose}>
      {failure && (
        <Notice
          tone="error"
          message={failure.message}
          detail={failure.detail}
        />
      )}
      {step.kind === 'actions' && (
        <View style={styles.items}>
          <MenuItem
            icon="pencil"
            label="Rename"
            onPress={() => showStep({ kind: 'rename' })}
          />
          <MenuItem icon="copy" label="Duplicate" onPress={duplicateProject} />
          <MenuItem
            icon="document"
            label="Export document"
            onPress={showExportStep}
          />
          <MenuItem
            icon="trash"
            label="Delete"
            isDestructive
            onPress={() => showStep({ kind: 'delete' })}
          />
        </View>
      )}
      {step.kind === 'rename' && (
        <RenameForm
          {...formProps}
          isBusy={isBusy}
          onSave={renameProject}
          onCancel={onClose}
        />
      )}
      {step.kind === 'export' && <ExportDocumentPanel project={step.project} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ items: { gap: SPACING.sm } });
