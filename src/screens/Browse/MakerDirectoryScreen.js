import { ROUTES } from '../../constants/routes.js';
import { Directory } from './Directory.js';
import { MAKER_DIRECTORY } from './directoryKinds.js';

export function MakerDirectoryScreen({ navigation }) {
  const openMaker = (makerId) => navigation.navigate(ROUTES.maker, { makerId });
  return <Directory kind={MAKER_DIRECTORY} initialSort="name" onSelect={openMaker} />;
}
