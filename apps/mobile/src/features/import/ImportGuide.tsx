import FileArchive from 'lucide-react-native/icons/file-archive';
import Files from 'lucide-react-native/icons/files';
import FileDown from 'lucide-react-native/icons/file-down';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function ImportGuide(): ReactNode {
  return (
    <>
      <EmptyState
        icon={FileDown}
        title="Bring your rides"
        message="With your history here, fitness and best efforts are right from the first day. Files are read on this device."
      />
      <Section title="How it works" gap="none">
        <ListRow
          icon={FileArchive}
          title="Everything from Strava"
          subtitle="Request your archive on strava.com, under Settings, My Account. Choose the ZIP file as it is."
        />
        <ListRow
          icon={Files}
          title="FIT, GPX and TCX files"
          subtitle="From a head unit, watch or training app. Choose as many as you like, zipped or not."
        />
        <ListRow
          icon={Merge}
          title="Each ride counts once"
          subtitle="A ride that is already here only gains the data that it lacked, such as heart rate."
        />
      </Section>
    </>
  );
}
