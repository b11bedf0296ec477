/** `npm run check:native`: what can be checked of the native projects without either SDK. It compiles nothing. */
import { checkAutolinking } from './checks/autolinking';
import { checkCodegen } from './checks/codegen';
import { checkProjects } from './checks/projects';
import { checkSyntax } from './checks/syntax';
import { PLATFORMS, report } from './cli';

for (const platform of PLATFORMS) report(`Codegen for ${platform}`, checkCodegen(platform));
report('Autolinking', checkAutolinking());
report('Swift and Kotlin syntax', checkSyntax());
report('Project files', checkProjects());
