// By path, since the package's index also loads its MD5 and SHA-1.
import { v4 } from 'react-native-uuid/dist/v4';

export const newId = () => v4();
