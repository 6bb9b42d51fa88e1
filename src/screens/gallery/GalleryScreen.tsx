import { useNavigation } from '@react-navigation/native';
import bannerImage from '../../assets/banners/gallery.webp';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PageBackground } from '../../components/PageBackground';
import { createBlankProject } from '../../document/blankProject';
import { useOpenNewProject } from '../../navigation/useOpenNewProject';

// SCAFFOLD(gallery)
export function GalleryScreen() {
  const openNewProject = useOpenNewProject();
  const navigation = useNavigation();
  return (
    <PageBackground>
      <Banner title="Huefold" subtitle="No designs yet" image={bannerImage} />
      <Button
        label="Blank"
        icon="add"
        variant="primary"
        onPress={() => openNewProject(createBlankProject())}
      />
      <Button
        label="From image"
        onPress={() => navigation.navigate('ImageImport')}
      />
    </PageBackground>
  );
}
