from dev.environment import apply_development_defaults
from dev.fakes.app import create_fakes_server

apply_development_defaults()
create_fakes_server().run()
