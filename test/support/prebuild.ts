import { execFileSync, spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

function copySourceFiles(targetDirectory) {
	const fileList = execFileSync(
		"git",
		["ls-files", "-z", "--cached", "--others", "--exclude-standard"],
		{ encoding: "utf8" },
	);
	for (const filePath of fileList.split("\0").filter(existsSync)) {
		cpSync(filePath, join(targetDirectory, filePath));
	}
	symlinkSync(resolve("node_modules"), join(targetDirectory, "node_modules"));
}

/**
 * Runs `expo prebuild` for `platform` ("ios", "android" or "all") in a temporary copy of the
 * checkout, without its git-ignored files. Call `remove` in `afterAll`.
 */
export function runPrebuild(platform) {
	const directory = mkdtempSync(join(tmpdir(), "tiedown-prebuild-"));
	const remove = () => rmSync(directory, { recursive: true });
	copySourceFiles(directory);
	const { status, stdout, stderr } = spawnSync(
		"npx",
		["expo", "prebuild", "--no-install", "--platform", platform],
		{
			cwd: directory,
			encoding: "utf8",
			env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		},
	);
	const output = stdout + stderr;
	if (status !== 0) {
		remove();
		throw new Error(`expo prebuild exited with status ${status}:\n${output}`);
	}
	return {
		directory,
		output,
		readText: (relativePath) => readFileSync(join(directory, relativePath), "utf8"),
		remove,
	};
}
