/** The directory beside the deployed bundle into which `npm run build:functions` copies the model. */
export const MODEL_DIRECTORY_NAME = 'speech-model';
