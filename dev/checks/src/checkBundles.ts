import { checkAutolinking } from './bundles/checkAutolinking';
import { checkCodegen } from './bundles/checkCodegen';
import { checkReleaseBundle } from './bundles/checkReleaseBundle';
import { withTemporaryDirectory } from './withTemporaryDirectory';

await withTemporaryDirectory(async (outputDirectory) => {
	console.log(await checkAutolinking());
	console.log(await checkCodegen(outputDirectory));
	console.log(await checkReleaseBundle('android', outputDirectory));
	console.log(await checkReleaseBundle('ios', outputDirectory));
});
