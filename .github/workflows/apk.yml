name: APK

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

defaults:
  run:
    # An explicit shell also sets pipefail.
    shell: bash

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    env:
      APK_PATH: android/app/build/outputs/apk/release/app-release.apk
      BUILD_TOOLS_VERSION: 36.0.0
      USE_RELEASE_KEY: ${{ secrets.ANDROID_KEYSTORE_BASE64 != '' && github.event_name != 'pull_request' }}
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .node-version
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
      - uses: gradle/actions/setup-gradle@v5

      - name: Build the release variant
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a,armeabi-v7a

      - name: Add the Android build tools to PATH
        run: echo "$ANDROID_HOME/build-tools/$BUILD_TOOLS_VERSION" >> "$GITHUB_PATH"

      - name: Fail on a network permission or any other unexpected permission
        run: |
          aapt2 dump permissions "$APK_PATH" |
            sed -n "s/^uses-permission[^:]*: name='\([^']*\)'.*/\1/p" |
            LC_ALL=C sort --unique > "$RUNNER_TEMP/permissions.txt"
          diff - "$RUNNER_TEMP/permissions.txt" << EXPECTED
          android.permission.FOREGROUND_SERVICE
          android.permission.FOREGROUND_SERVICE_SPECIAL_USE
          android.permission.POST_NOTIFICATIONS
          android.permission.RECEIVE_BOOT_COMPLETED
          android.permission.SYSTEM_ALERT_WINDOW
          app.rimlight.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION
          EXPECTED

      # Signing after the build keeps the key away from npm scripts and Gradle plugins.
      - name: Replace the debug signature with the release key
        if: env.USE_RELEASE_KEY == 'true'
        env:
          ANDROID_KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          ANDROID_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        run: |
          keystore_path="$RUNNER_TEMP/release.keystore"
          trap 'rm -f "$keystore_path"' EXIT
          base64 --decode <<< "$ANDROID_KEYSTORE_BASE64" > "$keystore_path"
          apksigner sign --ks "$keystore_path" --ks-pass env:ANDROID_KEYSTORE_PASSWORD "$APK_PATH"

      - name: Name the APK after its signature
        id: artifact
        run: |
          if [[ $USE_RELEASE_KEY == true ]]; then
            name=rimlight-release
          else
            name=rimlight-test-build
            echo "::warning title=Test build::Signed with the public debug key. Replacing it with a release requires an uninstall, which deletes every saved look."
          fi
          mv "$APK_PATH" "$name.apk"
          echo "name=$name" >> "$GITHUB_OUTPUT"

      - uses: actions/upload-artifact@v4
        with:
          name: ${{ steps.artifact.outputs.name }}
          path: ${{ steps.artifact.outputs.name }}.apk
          if-no-files-found: error
