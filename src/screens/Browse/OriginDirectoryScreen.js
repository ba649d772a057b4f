import { ROUTES } from '../../constants/routes.js';
import { Directory } from './Directory.js';
import { ORIGIN_DIRECTORY } from './directoryKinds.js';

export function OriginDirectoryScreen({ navigation }) {
  const openOrigin = (originId) => navigation.navigate(ROUTES.origin, { originId });
  return <Directory kind={ORIGIN_DIRECTORY} initialSort="barCount" onSelect={openOrigin} />;
}
