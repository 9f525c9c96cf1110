import '../functions/setupLogger';

// Without this, Google's auth library requests credentials from the Compute Engine metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
