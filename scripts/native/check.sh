#!/usr/bin/env bash
# Checks android/ and ios/ without the platform SDKs. Requires ktlint, xmllint and python3 on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

for program in ktlint xmllint python3; do
  if ! command -v "$program" >/dev/null; then
    echo "check:native: $program is not on PATH; see docs/phones.md" >&2
    exit 1
  fi
done

list_files() {
  git ls-files -z --cached --others --exclude-standard -- "$@"
}

codegen_directory=$(mktemp -d)
trap 'rm -rf "$codegen_directory"' EXIT

echo 'TurboModule codegen'
npx --no-install react-native codegen --platform all --outputPath "$codegen_directory" >/dev/null
node scripts/native/checkModuleSignatures.js "$codegen_directory"

echo 'Kotlin'
list_files 'android/*.kt' | xargs -0 ktlint --relative

echo 'Swift'
list_files 'ios/*.swift' | xargs -0 node scripts/native/checkSwiftSyntax.js

echo 'XML'
list_files 'android/*.xml' 'ios/*.storyboard' 'ios/*.xcscheme' | xargs -0 xmllint --nonet --noout

echo 'Property lists'
list_files 'ios/*.plist' 'ios/*.entitlements' 'ios/*.xcprivacy' | xargs -0 python3 -c '
import pathlib, plistlib, sys
for path in sys.argv[1:]:
    try:
        plistlib.loads(pathlib.Path(path).read_bytes())
    except Exception as error:
        sys.exit(f"{path}: {error}")
'

echo 'Xcode project'
list_files 'ios/*.swift' 'ios/*.mm' 'src/assets/fonts/*.ttf' | xargs -0 node scripts/native/checkXcodeProject.js
