import { createS3MediaStore } from '../../../functions/src/adapters/s3MediaStore';
import { describeMediaStore } from '../../support/backend/describeMediaStore';

const {
  TEST_S3_BUCKET_URL: bucketUrl = '',
  TEST_S3_REGION: region = 'us-east-1',
  TEST_S3_ACCESS_KEY_ID: accessKeyId = '',
  TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = '',
} = process.env;
const describeIfConfigured = bucketUrl ? describe : describe.skip;

describeIfConfigured('the S3 adapter, on the bucket at TEST_S3_BUCKET_URL', () => {
  describeMediaStore(() => createS3MediaStore({ bucketUrl, region, accessKeyId, secretAccessKey }));
});
