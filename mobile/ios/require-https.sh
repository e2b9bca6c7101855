#!/bin/sh
# An Xcode build phase.
[ "$CONFIGURATION" = Release ] || exit 0
grep -Eiqs "^SERVER_URL *= *[\"']?https://" "$SRCROOT/../.env" && exit 0
echo "error: A release build needs SERVER_URL=https://... in mobile/.env"
exit 1
