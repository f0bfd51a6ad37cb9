#!/usr/bin/env bash
# Builds the static eReader binary and its license notices into uploader/dist/.
# Needs cargo-zigbuild, Zig and the Rust target; see docs/wireless.md.
set -euo pipefail
shopt -s nullglob
cd "$(dirname "$0")"

target=armv7-unknown-linux-musleabihf

print_licenses() {
    cat NOTICE
    cargo tree --locked --target $target --edges normal,no-proc-macro --prefix none |
        cut -d ' ' -f 1,2 | sort -u | while read -r name version; do
        for license_path in "${CARGO_HOME:-$HOME/.cargo}"/registry/src/*/"$name-${version#v}"/LICENSE*; do
            printf '\n\n==== %s %s: %s ====\n\n' "$name" "$version" "${license_path##*/}"
            cat "$license_path"
        done
    done
}

cargo zigbuild --release --locked --target $target --bin uploader
mkdir -p dist
cp "${CARGO_TARGET_DIR:-target}/$target/release/uploader" dist/uploader
print_licenses >dist/LICENSES
echo "Wrote uploader/dist/uploader ($(wc -c <dist/uploader) bytes)"
