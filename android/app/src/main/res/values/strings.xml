<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Campus Portal</string>
    <string name="title_activity_main">Campus Portal</string>
    <string name="package_name">org.campusportal.app</string>
    <string name="custom_url_scheme">org.campusportal.app</string>
</resources>
