import { run } from "./commands";
import { installChromium } from "./installChromium";

installChromium();

// The quick checks come first.
run("prettier --check --log-level warn .");
run("eslint --max-warnings 0 .");
run("tsc");
run("bun run task:catalogue --check");
run("turbo run typecheck test");
run("bun test --timeout 120000 tests/unit");
run("turbo run test:phone export:phone --concurrency 1");
run("bun run task:build:web");
run("playwright test");
run("bun scripts/checkSizes.ts");
