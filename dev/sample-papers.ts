import { Asset } from 'expo-asset';
import type { AppServices } from '@/lib/app-services';
import { SAMPLE_PAPERS, type SampleId } from './papers/samples';

const PHOTOS: Record<SampleId, number> = {
  carries: require('./papers/photos/carries.jpg'),
  fractions: require('./papers/photos/fractions.jpg'),
  'unit-test': require('./papers/photos/unit-test.jpg'),
  english: require('./papers/photos/english.jpg'),
};

export const samplePapers: AppServices['samplePapers'] = SAMPLE_PAPERS.map(({ id, title }) => ({
  title,
  async load() {
    const { localUri, uri, width, height } = await Asset.fromModule(PHOTOS[id]).downloadAsync();
    return { uri: localUri ?? uri, width: width ?? 0, height: height ?? 0, mimeType: 'image/jpeg' };
  },
}));
