// The Functions emulator starts a process for each function's first call, which takes seconds.
jest.setTimeout(120_000);

// Without this, Google's auth library requests credentials from the Compute Engine metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
