import AsyncStorage from '@react-native-async-storage/async-storage';
import { keepErrorLog } from './errorLog';

void keepErrorLog(AsyncStorage);
