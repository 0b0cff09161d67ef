import logger from '@nozbe/watermelondb/utils/common/logger';
import { configureGlobal } from 'fast-check';
import { deleteTemporaryDirectories } from '../../dev/node/temporaryDirectory';

configureGlobal({ seed: 20270108 });
logger.silence();

afterAll(deleteTemporaryDirectories);
