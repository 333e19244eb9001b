"""A WebKitGTK view that stands in for iOS's WKWebView.

It loads the address in its argument, prints the page's messages, and runs each
line of its input as a script.
"""

import sys
import threading

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

BRIDGE = "window.ReactNativeWebView = window.webkit.messageHandlers.host"

view = WebKit2.WebView()
view.get_settings().set_allow_file_access_from_file_urls(True)
content = view.get_user_content_manager()
content.register_script_message_handler("host")
content.connect(
    "script-message-received::host",
    lambda _, message: print(message.get_js_value().to_string(), flush=True),
)
content.add_script(
    WebKit2.UserScript(
        BRIDGE,
        WebKit2.UserContentInjectedFrames.TOP_FRAME,
        WebKit2.UserScriptInjectionTime.START,
    )
)


def run_scripts():
    for script in sys.stdin:
        GLib.idle_add(view.evaluate_javascript, script, -1)
    GLib.idle_add(Gtk.main_quit)


window = Gtk.Window()
window.add(view)
window.show_all()
view.load_uri(sys.argv[1])
threading.Thread(target=run_scripts, daemon=True).start()
Gtk.main()
