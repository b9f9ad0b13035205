export function teardown() {
    if (!process.env.TEST_S3_ENDPOINT) {
        console.log('The S3 store tests were skipped, because TEST_S3_ENDPOINT is not set. See docs/storage.md.');
    }
}
