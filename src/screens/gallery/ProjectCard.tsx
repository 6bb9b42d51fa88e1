import { memo } from 'react';
import { ArtworkCard } from '../../components/ArtworkCard';
import { IconButton } from '../../components/IconButton';
import { getDisplayName } from '../../document/projectName';
import type { ProjectSummary } from '../../services/projectRepository';
import { ProjectThumbnail } from './ProjectThumbnail';

interface ProjectCardProps {
  summary: ProjectSummary;
  caption: string;
  isItemVisible: (projectId: string) => boolean;
  onOpen: (summary: ProjectSummary) => void;
  onShowMenu: (summary: ProjectSummary) => void;
}

export const ProjectCard = memo(function ProjectCard({
  summary,
  caption,
  isItemVisible,
  onOpen,
  onShowMenu,
}: ProjectCardProps) {
  const name = getDisplayName(summary.name);
  return (
    <ArtworkCard
      title={name}
      caption={caption}
      picture={
        <ProjectThumbnail
          summary={summary}
          isVisible={() => isItemVisible(summary.id)}
        />
      }
      loopDurationSec={summary.loopDurationSec}
      accessory={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${name}`}
          color="textMuted"
          onPress={() => onShowMenu(summary)}
        />
      }
      onPress={() => onOpen(summary)}
      onLongPress={() => onShowMenu(summary)}
    />
  );
});
